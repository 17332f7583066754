import { useNavigation } from '@react-navigation/native';

import { ScrollTemplate } from '@/design-system';

import { QueryBoundary, type QueryBoundaryProps } from './QueryBoundary';

interface FormBoundaryProps<Data> extends Pick<QueryBoundaryProps<Data>, 'query' | 'children'> {
  title: string;
}

/** Shows a loading or error screen until `query` has the initial values of a form screen. */
export function FormBoundary<Data>({ title, query, children }: FormBoundaryProps<Data>) {
  const navigation = useNavigation();

  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollTemplate title={title} onBack={navigation.goBack}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </ScrollTemplate>
  );
}
