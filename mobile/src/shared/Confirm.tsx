import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { Portal } from 'react-native-paper';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  content?: ReactNode;
  action: string;
  cancel?: string;
  isDestructive?: boolean;
}

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(() =>
  Promise.reject(new Error('useConfirm needs to be inside App')),
);

/** Asks a yes-or-no question in a sheet. */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Question & { resolve: (isSure: boolean) => void }>();
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setAsked({ ...question, resolve })),
    [],
  );
  const answer = (isSure: boolean) => () => {
    setAsked(undefined);
    asked?.resolve(isSure);
  };

  return (
    <ConfirmContext value={confirm}>
      {/* Sheets open in this host, so that they can ask questions too. */}
      <Portal.Host>{children}</Portal.Host>
      {asked && (
        <Sheet
          title={asked.title}
          onClose={answer(false)}
          footer={
            <>
              <Button
                label={asked.action}
                variant={asked.isDestructive ? 'danger' : 'filled'}
                onPress={answer(true)}
              />
              <Button
                label={asked.cancel ?? 'Not now'}
                variant="outlined"
                onPress={answer(false)}
              />
            </>
          }
        >
          {!!asked.message && <Text colour="muted">{asked.message}</Text>}
          {asked.content}
        </Sheet>
      )}
    </ConfirmContext>
  );
}
