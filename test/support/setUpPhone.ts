import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// React captures a stack for every element, and Jest's default depth of 100 makes that slow.
Error.stackTraceLimit = 10;

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Hermes lacks these, so code that depends on them must fail here too.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');

// A real sheet mounts and unmounts at the end of animations that need native layout events.
jest.mock('@gorhom/bottom-sheet', () => ({
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    BottomSheetModal: jest.requireActual('./MockBottomSheetModal').MockBottomSheetModal,
}));

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
