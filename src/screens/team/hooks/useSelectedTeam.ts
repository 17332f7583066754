import { useState } from 'react';

import type { Team } from '@/services/api/endpoints/api.schemas';

/** A team that the user has just created or joined becomes the selected one. */
export function useSelectedTeam(teams: Team[] | undefined) {
  const [selectedId, setSelectedId] = useState<string>();
  const [previousTeams, setPreviousTeams] = useState(teams);

  if (teams !== previousTeams) {
    const addedTeam = teams?.find((team) => !previousTeams?.some(({ id }) => id === team.id));
    setPreviousTeams(teams);
    if (addedTeam) setSelectedId(addedTeam.id);
  }

  const team = teams?.find(({ id }) => id === selectedId) ?? teams?.[0];
  return { team, selectTeam: (teamId: string) => setSelectedId(teamId) };
}
