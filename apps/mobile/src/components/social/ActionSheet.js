import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../locales/errorMessage';
import { Confirmation, ErrorText, ListRow, Sheet } from '../common';

/**
 * @typedef {object} Action
 * @property {string} id
 * @property {string} icon
 * @property {string} title
 * @property {string} [caption]
 * @property {boolean} [isDestructive]
 * @property {{title: string, message: string}} [confirmation] A question to ask before `run`.
 * @property {() => unknown} run The sheet closes when it resolves, and shows its error otherwise.
 * @property {string} [successMessage]
 */

/**
 * A sheet of `actions`. With `initialActionId` it opens at that action's confirmation.
 * @param {{title: string, actions: Action[], initialActionId?: string, onClose: () => void}} props
 */
export function ActionSheet({ title, actions, initialActionId, onClose }) {
  const { colors } = useTheme();
  const showToast = useToast();
  const [selected, setSelected] = useState(() => actions.find(({ id }) => id === initialActionId));
  const execution = useAction(async ({ run, successMessage }) => {
    await run();
    onClose();
    if (successMessage) showToast(successMessage);
  });

  function selectAction(action) {
    execution.reset();
    setSelected(action);
    if (!action.confirmation) execution.run(action);
  }

  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
  const rows = actions.map((action) => (
    <ListRow
      key={action.id}
      icon={action.icon}
      tone={action.isDestructive ? 'error' : undefined}
      title={action.title}
      caption={action.caption}
      disabled={execution.isPending}
      trailing={execution.isPending && action.id === selected.id ? spinner : null}
      onPress={() => selectAction(action)}
    />
  ));

  return (
    <Sheet title={selected?.confirmation?.title ?? title} onClose={onClose}>
      {selected?.confirmation ? (
        <Confirmation
          message={selected.confirmation.message}
          confirmLabel={selected.title}
          isDestructive={Boolean(selected.isDestructive)}
          isLoading={execution.isPending}
          error={execution.error}
          onConfirm={() => execution.run(selected)}
          onCancel={onClose}
        />
      ) : (
        <>
          <ErrorText message={execution.error && getErrorMessage(execution.error)} />
          <View>{rows}</View>
        </>
      )}
    </Sheet>
  );
}
