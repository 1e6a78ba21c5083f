import { useImperativeHandle, useState } from 'react';

export function MockBottomSheetModal({ ref, children }) {
    const [isPresented, setIsPresented] = useState(false);
    useImperativeHandle(
        ref,
        () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }),
        [],
    );
    return isPresented ? children : null;
}
