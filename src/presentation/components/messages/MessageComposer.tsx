import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { v4 as generateUuid } from 'uuid';

import { getMessageLengthError } from '../../../domain/messages';
import {
  getQuickReplies,
  type MessageSubject,
  type Thread,
} from '../../../domain/threads';
import { useDraft, useSendMessage } from '../../hooks/messages';
import { setDraft, submitDraft } from '../../redux/unsentMessagesSlice';
import { sizes, spacing } from '../../theme';
import {
  Column,
  FilterChips,
  IconButton,
  Row,
  TextBox,
  Typography,
} from '../common';
import { Field } from '../forms';

interface MessageComposerProps {
  thread: Thread;
  initialSubject: MessageSubject | null;
}

export function MessageComposer({
  thread: { id: threadId, role },
  initialSubject,
}: MessageComposerProps) {
  const dispatch = useDispatch();
  const sendMessage = useSendMessage(threadId);
  const draft = useDraft(threadId);
  const [subject, setSubject] = useState(initialSubject);
  const text = draft.trim();
  // The input has no maxLength, which would truncate pasted text.
  const lengthError = getMessageLengthError(text);

  function changeDraft(newText: string) {
    dispatch(setDraft({ threadId, text: newText }));
  }

  function handleSend() {
    const message = {
      clientMessageId: generateUuid(),
      text,
      sentAt: new Date().toISOString(),
      ...subject?.reference,
    };
    sendMessage.mutate(message);
    dispatch(submitDraft({ threadId, message }));
    setSubject(null);
  }

  return (
    <>
      {subject && (
        <Row gap="sm" justify="space-between" style={styles.subject}>
          <Typography
            variant="labelStrong"
            color="primaryText"
            numberOfLines={1}
          >
            About {subject.label}
          </Typography>
          <IconButton
            icon={X}
            label={`Don't mention this ${subject.type}`}
            onPress={() => setSubject(null)}
          />
        </Row>
      )}
      {draft === '' && (
        <View style={styles.quickReplies}>
          <FilterChips
            options={getQuickReplies(role, subject).map(reply => ({
              value: reply,
              label: reply,
            }))}
            value={draft}
            onChange={changeDraft}
          />
        </View>
      )}
      <Field errorMessage={lengthError}>
        <Row gap="sm" align="flex-end">
          <Column fill>
            <TextBox
              label="Your message"
              placeholder="Write a message"
              multiline
              isCompact
              value={draft}
              hasError={lengthError !== undefined}
              onChangeText={changeDraft}
            />
          </Column>
          <IconButton
            icon={SendHorizontal}
            label="Send"
            variant="primary"
            size={sizes.input}
            disabled={text === '' || lengthError !== undefined}
            requiresConnection
            onPress={handleSend}
          />
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  quickReplies: {
    marginHorizontal: -sizes.screenMargin,
    marginVertical: -spacing.xs,
  },
  subject: { marginVertical: -spacing.sm },
});
