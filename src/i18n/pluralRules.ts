// Hermes has no `Intl.PluralRules`, without which i18next gives every language English's two forms.
import 'intl-pluralrules';
