import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/design-system';
import { useMailRefresh } from '@/hooks/useMailRefresh';

/** On Android, a scroll view passes its own content and style to its refresh control as props. */
export function MailRefreshControl(injectedProps: Pick<RefreshControlProps, 'children' | 'style'>) {
  const { colors } = useTheme();
  const { isRefreshing, refreshMail } = useMailRefresh();

  return (
    <RefreshControl
      {...injectedProps}
      refreshing={isRefreshing}
      onRefresh={refreshMail}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      tintColor={colors.textSecondary}
    />
  );
}
