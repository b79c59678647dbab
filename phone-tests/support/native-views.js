/* global jest */

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never reports its dismissal, which iOS does and sheets wait for.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = require('react');
  function Modal({ visible, onDismiss, children }) {
    const dismissed = useEffectEvent(() => onDismiss?.());
    useEffect(() => (visible ? () => dismissed() : undefined), [visible]);
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});
