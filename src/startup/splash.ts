import * as SplashScreen from 'expo-splash-screen';

export const holdSplash = () => void SplashScreen.preventAutoHideAsync();
export const hideSplash = () => SplashScreen.hide();
