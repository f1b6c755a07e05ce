import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {space} from '../theme/metrics';
import {useColors} from '../theme/useTheme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface Props<Data> {
  query: {data?: Data; isError: boolean; refetch(): unknown};
  children(data: Data): ReactNode;
}

/** Shows a query's loading and error states, and hands its data to `children`. */
export function Loaded<Data>({query, children}: Props<Data>): ReactNode {
  const colors = useColors();
  if (query.isError) {
    return (
      <EmptyState
        picture="alert-circle-outline"
        title="This didn’t load"
        message="Your diary has not been changed.">
        <Button label="Try again" onPress={query.refetch} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.secondary}
        style={styles.spinner}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: space.group},
});
