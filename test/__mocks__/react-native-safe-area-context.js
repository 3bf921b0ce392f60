const { createContext } = require('react');
const { useWindowDimensions, View } = require('react-native');

/** A notch and a home bar. */
const UPRIGHT = { top: 47, bottom: 34, left: 0, right: 0 };
const ACROSS = { top: 0, bottom: 21, left: 47, right: 47 };

function useSafeAreaFrame() {
  const { width, height } = useWindowDimensions();
  return { x: 0, y: 0, width, height };
}

module.exports = {
  initialWindowMetrics: null,
  SafeAreaProvider: ({ children }) => children,
  SafeAreaView: View,
  SafeAreaInsetsContext: createContext(UPRIGHT),
  SafeAreaFrameContext: createContext(null),
  useSafeAreaFrame,
  useSafeAreaInsets() {
    const { width, height } = useSafeAreaFrame();
    return width > height ? ACROSS : UPRIGHT;
  },
};
