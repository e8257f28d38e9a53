import { useWindowDimensions } from 'react-native';

/** Wide enough for the calendar's days to be a thumb wide. */
export const LIST_WIDTH = 360;
const LEAST_PAGE_WIDTH = 380;

/** Whether the list stands beside the page. */
export const useTwoPanes = () => useWindowDimensions().width >= LIST_WIDTH + LEAST_PAGE_WIDTH;
