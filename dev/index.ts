import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { loadFonts } from './preview/loadFonts';
import { PreviewPage } from './preview/panel/PreviewPage';
import { PhonePage } from './preview/PhonePage';

loadFonts();

// The bottom sheet's text input calls this, which react-native-web has only under its older name.
Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// The preview page shows the phone page in a frame, which gives the app a phone-sized window.
const isPhonePage = new URLSearchParams(location.search).has('phone');
registerRootComponent(isPhonePage ? PhonePage : PreviewPage);
