import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** What the navigator draws around a screen: whether it is a top-level destination, and the tab bar's height. */
export const ScreenFrameContext = createContext({ isTopLevel: false, tabBarInset: 0 });

export const useScreenFrame = () => use(ScreenFrameContext);

/** Returns the height at the bottom of the screen that the home bar and the tab bar cover. */
export const useBottomInset = () => useSafeAreaInsets().bottom + useScreenFrame().tabBarInset;
