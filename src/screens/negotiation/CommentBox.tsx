import type { NewComment } from '@giaplai/client/contracts/comments';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { useFormat } from '@/hooks/use-format';
import { useTypedText } from '@/hooks/use-typed-text';
import { useAppDispatch } from '@/store/hooks';
import { queueComment } from '@/store/outbox';
import { space } from '@/theme';

interface CommentBoxProps {
  contractId: string;
  about: Omit<NewComment, 'text' | 'id'>;
  label: string;
  autoFocus?: boolean;
  onFocus?(): void;
  onQueued?(): void;
}

export const typedCommentKey = (
  contractId: string,
  { parentId, eventId, clauseAnchor }: CommentBoxProps['about'],
): string => `comment ${contractId} ${parentId ?? eventId ?? clauseAnchor ?? ''}`;

export function CommentBox({
  contractId,
  about,
  label,
  autoFocus,
  onFocus,
  onQueued,
}: CommentBoxProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [text, setText] = useTypedText(typedCommentKey(contractId, about));
  const [error, setError] = useState<string | null>(null);
  const send = (): void => {
    try {
      dispatch(queueComment(contractId, { ...about, text }));
      setText('');
      setError(null);
      onQueued?.();
    } catch (refusal) {
      setError(format.error(refusal));
    }
  };
  return (
    <TextField
      label={label}
      multiline
      autoFocus={autoFocus}
      onFocus={onFocus}
      value={text}
      error={error}
      onChangeText={setText}
      style={styles.input}
      suffix={
        <View style={styles.send}>
          <IconButton
            icon="arrow-up"
            variant="filled"
            label={t(about.parentId ? 'negotiation.sendReply' : 'negotiation.sendComment')}
            disabled={!text.trim()}
            onPress={send}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72, maxHeight: 160 },
  send: { alignSelf: 'flex-end', padding: space.xs },
});
