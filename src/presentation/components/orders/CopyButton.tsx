import { useDeviceServices } from '../../runtime/RuntimeContext';
import { Button, useToast } from '../common';

interface CopyButtonProps {
  /** Names `text` in the toast and for screen readers, such as "tracking number". */
  subject: string;
  text: string;
}

export function CopyButton({ subject, text }: CopyButtonProps) {
  const { clipboard } = useDeviceServices();
  const showToast = useToast();

  function handlePress() {
    clipboard.copyText(text);
    showToast(`Copied the ${subject}`);
  }

  return (
    <Button
      label="Copy"
      accessibilityLabel={`Copy ${subject}`}
      variant="link"
      size="small"
      onPress={handlePress}
    />
  );
}
