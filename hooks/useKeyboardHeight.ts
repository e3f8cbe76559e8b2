import { useKeyboardState } from "react-native-keyboard-controller"

/** The app runs edge to edge, so the keyboard covers it instead of shrinking it. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
}
