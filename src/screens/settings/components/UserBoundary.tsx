import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ScrollTemplate } from '@/design-system';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { User } from '@/services/api/endpoints/api.schemas';

interface UserBoundaryProps {
  title: string;
  children: (user: User) => ReactNode;
}

/** Stands in for a whole form screen until the user, who provides its values, is loaded. */
export function UserBoundary({ title, children }: UserBoundaryProps) {
  const navigation = useNavigation();
  const userQuery = useCurrentUser();

  if (userQuery.data) return children(userQuery.data);
  return (
    <ScrollTemplate title={title} onBack={navigation.goBack}>
      <QueryBoundary query={userQuery}>{children}</QueryBoundary>
    </ScrollTemplate>
  );
}
