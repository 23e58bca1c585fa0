import Toast from "react-native-toast-message";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/** `action` is `{ label, onPress }`. */
export function showToast({ title, message, action, isError = false }) {
  Toast.show({
    type: "notice",
    // An action belongs within reach of the thumb; other toasts stay clear of the keyboard.
    position: action ? "bottom" : "top",
    visibilityTime: action || message ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { title, message, action, isError }
  });
}

export function hideToast() {
  Toast.hide();
}

export function showErrorToast(title, message) {
  showToast({ title, message, isError: true });
}
