import { registerRootComponent } from 'expo';

import { loadFonts } from './preview/loadFonts';
import { PreviewPage } from './preview/panel/PreviewPage';
import { PhonePage } from './preview/PhonePage';

loadFonts();

// The preview page shows the phone page in a frame, which gives the app a phone-sized window.
const isPhonePage = new URLSearchParams(location.search).has('phone');
registerRootComponent(isPhonePage ? PhonePage : PreviewPage);
