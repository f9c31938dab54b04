import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';
import { AskContext, type AskUntil, type Question } from '@/hooks/feedback/useAsk';
import { ThemeScope } from '@/theme/ThemeScope';
import { RADIUS } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Asked extends Question {
  reply: (answer?: string) => void;
}

const DIALOG = {
  width: '88%',
  maxWidth: 400,
  alignSelf: 'center',
  borderRadius: RADIUS.card,
} as const;

// The system's modal keeps the focus inside, and closes on Escape and Android's back button.
function QuestionDialog({
  title,
  message,
  answers,
  cancel = 'Cancel',
  isDestructive,
  reply,
}: Asked): ReactNode {
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => reply()}
    >
      <ThemeScope className="flex-1">
        <Dialog visible dismissable={false} style={DIALOG}>
          <ScrollView contentContainerClassName="gap-2 px-6 pb-4">
            <Text level={2} variant="heading">
              {title}
            </Text>
            <Text tone="quiet" className="mb-3">
              {message}
            </Text>
            {answers.map((answer) => (
              <Button
                key={answer}
                kind={isDestructive ? 'destructive' : 'primary'}
                label={answer}
                onPress={() => reply(answer)}
              />
            ))}
            <Button kind="plain" label={cancel} onPress={() => reply()} />
          </ScrollView>
        </Dialog>
      </ThemeScope>
    </Modal>
  );
}

export function QuestionProvider({ children }: { children: ReactNode }): ReactNode {
  const [[asked], setWaiting] = useState<Asked[]>([]);
  const ask = useCallback<AskUntil>(
    (question, signal) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        const reply = (answer?: string): void => {
          setWaiting((waiting) => waiting.filter((other) => other.reply !== reply));
          resolve(answer);
        };
        signal?.addEventListener('abort', () => reply());
        setWaiting((waiting) => [...waiting, { ...question, reply }]);
      }),
    [],
  );
  return (
    <AskContext value={ask}>
      {children}
      {asked && <QuestionDialog {...asked} />}
    </AskContext>
  );
}
