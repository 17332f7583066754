import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button, IconButton } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMailbox } from '@/hooks/useMailboxes';
import type { Suggestion } from '@/services/api/endpoints/api.schemas';

import { InstructionField } from './InstructionField';
import { SuggestionResults } from './SuggestionResults';
import { isThreadTarget, useSuggestions, type SuggestionTarget } from './useSuggestions';

interface SuggestionsSheetProps {
  visible: boolean;
  target: SuggestionTarget;
  /** Also called before `onPick`. */
  onClose: () => void;
  onPick: (suggestion: Suggestion) => void;
}

function getSuggestionKind(target: SuggestionTarget) {
  if (!isThreadTarget(target)) return 'draft';
  return target.followUpState === 'awaitingThem' ? 'nudge' : 'reply';
}

/** Keeps the instruction while it is closed, so give it a `key` when the thread can change. */
export function SuggestionsSheet({ visible, target, onClose, onPick }: SuggestionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTone = !!useCurrentUser().data?.toneProfile;
  const isConnected = useIsConnected();
  const isAiEnabled = useMailbox(target.mailboxId)?.aiEnabled !== false;
  const [typedText, setTypedText] = useState('');
  const [instruction, setInstruction] = useState('');
  const isAvailable = isConnected && isAiEnabled;
  const query = useSuggestions(target, instruction, visible && isAvailable);

  function submitInstruction(value: string) {
    if (value === instruction) void query.refetch();
    setInstruction(value);
  }

  function pickSuggestion(suggestion: Suggestion) {
    onClose();
    onPick(suggestion);
  }

  function openToneScreen() {
    onClose();
    navigation.navigate('Tone');
  }

  // A new email needs an instruction, so an emptied field repeats the previous one.
  const nextInstruction = typedText.trim() || (isThreadTarget(target) ? '' : instruction);

  return (
    <BottomSheet
      visible={visible}
      title={t(`suggestions.title.${getSuggestionKind(target)}`)}
      subtitle={t(hasTone ? 'suggestions.subtitle' : 'suggestions.subtitleWithoutTone')}
      onClose={onClose}
      headerAction={
        query.isEnabled && (
          <IconButton
            icon="refresh-cw"
            label={t('suggestions.regenerate')}
            disabled={query.isFetching}
            onPress={() => submitInstruction(nextInstruction)}
          />
        )
      }
      footer={
        isAvailable && (
          <InstructionField
            isRequired={!isThreadTarget(target)}
            initialText={typedText}
            onChangeText={setTypedText}
            onSubmit={submitInstruction}
          />
        )
      }
    >
      {isAvailable ? (
        <SuggestionResults query={query} onPick={pickSuggestion} />
      ) : (
        <Banner
          icon="zap-off"
          title={isAiEnabled ? t('suggestions.offline') : t('errors.aiDisabled')}
          message={t('suggestions.writeYourself')}
        />
      )}
      {isAvailable && !hasTone && (
        <Button
          variant="plain"
          icon="feather"
          label={t('settings.tone.learn')}
          onPress={openToneScreen}
        />
      )}
    </BottomSheet>
  );
}
