import type * as Api from '@/services/api/endpoints/api.schemas';

import { buildMembership, buildTeam } from '../../builders';
import { appendItem, excludeById, findById, type RouteRequest } from '../route';

export const teamRoutes = {
  'GET /teams': ({ data }: RouteRequest): Api.TeamList => ({ items: data.teams }),
  'POST /teams': ({ data, body }: RouteRequest<Api.TeamInput>): Api.Team =>
    appendItem(data.teams, buildTeam({ id: 'team-created', name: body.name })),
  'PATCH /teams/:id': ({ data, id, body }: RouteRequest<Api.TeamInput>): Api.Team =>
    Object.assign(findById(data.teams, id), body),
  'GET /teams/:id/workload': (): Api.TeamWorkload => ({ members: [], unassignedCount: 0 }),
  'POST /teams/:id/invitations': ({
    data,
    id,
    body,
  }: RouteRequest<Api.InvitationInput>): Api.Membership =>
    appendItem(findById(data.teams, id).members, {
      id: 'membership-invited',
      teamId: id,
      status: 'invited',
      ...body,
    }),
  'POST /teams/:id/join': ({ data, id }: RouteRequest): Api.Membership => {
    data.invitations = data.invitations.filter((invitation) => invitation.teamId !== id);
    data.teams.push(buildTeam({ id, role: 'member' }));
    return buildMembership({ teamId: id, userId: data.user.id, email: data.user.email });
  },
  'PATCH /memberships/:id': ({
    data,
    id,
    body,
  }: RouteRequest<Api.MembershipUpdate>): Api.Membership => {
    const memberships = data.teams.flatMap((team) => team.members);
    return Object.assign(findById(memberships, id), body);
  },
  'DELETE /memberships/:id': ({ data, id }: RouteRequest): void => {
    data.invitations = data.invitations.filter((invitation) => invitation.membershipId !== id);
    for (const team of data.teams) team.members = excludeById(team.members, id);
  },
  'GET /invitations': ({ data }: RouteRequest): Api.InvitationList => ({ items: data.invitations }),
};
