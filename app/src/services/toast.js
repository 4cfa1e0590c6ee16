import Toast from "react-native-toast-message";

/** A short message. With `action: { label, onPress }` it offers a button, such as Undo, and stays longer. */
export function showToast(text, { action, failed = false } = {}) {
  Toast.show({ type: "plain", text1: text, props: { action, failed }, visibilityTime: action || failed ? 8000 : 3000 });
}

export const showFailure = (error) => showToast(error.message, { failed: true });
