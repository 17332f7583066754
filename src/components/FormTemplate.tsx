import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ConfirmDialog,
  Dock,
  ScrollTemplate,
  spacing,
  type ButtonAction,
} from '@/design-system';

interface FormTemplateProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  /** True closes the screen. */
  isComplete?: boolean;
  /** Absent hides the dock. */
  submitAction?: ButtonAction;
}

/** A form screen whose submit button stays above the keyboard. It asks before discarding input. */
export function FormTemplate({
  isDirty,
  isComplete = false,
  submitAction,
  children,
  ...headerProps
}: FormTemplateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isComplete, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  function discardInput() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ScrollTemplate
      {...headerProps}
      onBack={navigation.goBack}
      contentStyle={styles.content}
      footer={
        submitAction && (
          <Dock>
            <Button {...submitAction} style={styles.submit} />
          </Dock>
        )
      }
    >
      {children}
      <ConfirmDialog
        destructive
        visible={blockedAction !== undefined}
        icon="trash-2"
        title={t('common.discardChanges')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={discardInput}
        onClose={() => setBlockedAction(undefined)}
      />
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.lg },
  submit: { flex: 1 },
});
