import { LinearTransition } from 'react-native-reanimated';

import { durations } from '../tokens';

/** A list's `itemLayoutAnimation`: the following rows close the gap of a removed one. */
export const ROW_TRANSITION = LinearTransition.duration(durations.pop);
