import { useCopyText } from '../../hooks/useCopyText';
import { Button } from '../common';

interface CopyButtonProps {
  /** Names `text` in the toast and for screen readers, such as "tracking number". */
  subject: string;
  text: string;
}

export function CopyButton({ subject, text }: CopyButtonProps) {
  const copyText = useCopyText();

  function handlePress() {
    copyText(text, `Copied the ${subject}`);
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
