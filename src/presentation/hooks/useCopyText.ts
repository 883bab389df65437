import { useToast } from '../components/common/Toast';
import { useDeviceServices } from '../runtime/RuntimeContext';

/** Returns a function that copies `text` to the clipboard and shows `toastMessage`. */
export function useCopyText(): (text: string, toastMessage: string) => void {
  const { clipboard } = useDeviceServices();
  const showToast = useToast();
  return (text, toastMessage) => {
    clipboard.copyText(text);
    showToast(toastMessage);
  };
}
