import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/contexts/DeviceContext';
import { Banner, lightColors, radii, spacing, useTheme } from '@/design-system';
import type { Message } from '@/services/api/endpoints/api.schemas';

import { useOpenLink } from '../../hooks/useOpenLink';
import { buildMessageDocument } from '../../utils/messageDocument';

interface HtmlBodyProps {
  message: Message;
  showsQuotedHistory: boolean;
}

export function HtmlBody({ message, showsQuotedHistory }: HtmlBodyProps) {
  const { t } = useTranslation();
  const { HtmlView } = useDevice();
  const { isDark } = useTheme();
  const openLink = useOpenLink();
  const [allowsRemoteImages, setAllowsRemoteImages] = useState(false);
  const { from, hasOwnColors } = message;

  return (
    <>
      {message.hasRemoteImages && !allowsRemoteImages && (
        <Banner
          icon="eye-off"
          title={t('thread.message.imagesBlocked')}
          action={{
            label: t('thread.message.loadImages'),
            onPress: () => setAllowsRemoteImages(true),
          }}
        />
      )}
      <View style={hasOwnColors && [styles.lightCanvas, isDark && styles.inset]}>
        <HtmlView
          html={buildMessageDocument(message, { isDark, allowsRemoteImages, showsQuotedHistory })}
          accessibilityLabel={t('thread.message.body', { name: from.name || from.address })}
          onLinkPress={openLink}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lightCanvas: { overflow: 'hidden', borderRadius: radii.row, backgroundColor: lightColors.page },
  inset: { padding: spacing.sm },
});
