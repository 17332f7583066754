import { useTranslation } from 'react-i18next';

import { Chip, type ChipProps, type Tint } from '@/design-system';
import type { Category } from '@/services/api/endpoints/api.schemas';

export const CATEGORY_TINTS: Record<Category, Tint> = {
  work: 'blue',
  personal: 'pink',
  finance: 'green',
  newsletter: 'purple',
  notification: 'orange',
  other: 'gray',
};

interface CategoryChipProps extends Pick<ChipProps, 'onPress' | 'accessibilityLabel'> {
  category: Category;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps) {
  const { t } = useTranslation();

  return (
    <Chip
      {...chipProps}
      label={t(`common.category.${category}`)}
      tint={CATEGORY_TINTS[category]}
      endIcon={chipProps.onPress && 'chevron-down'}
    />
  );
}
