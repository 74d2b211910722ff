import { Stack } from '../../components/base/layout';
import { Progress } from '../../components/base/Progress';
import { Failure, type WayOn } from '../../components/home/Failure';
import { Welcome } from '../../components/home/Welcome';
import { useHasRadar } from '../../hooks/useHasRadar';
import { changeOptions } from '../../hooks/saved/usePreferences';
import { planAgain } from '../../hooks/trip/usePlanner';
import { useShownFailure } from '../../hooks/trip/useShownFailure';
import { chooseAtlas, restoreAllTolls, setEnds, useTrip } from '../../hooks/trip/useTrip';
import { fetchTables, useTablesStore } from '../../hooks/useTables';
import type { ShownFailure, TripEnd, TripFailure } from '../../types/trip';
import { t } from '../../utils/i18n/translate';
import { searchPlaces } from '../../utils/places/searchPlaces';

interface Props {
  failure?: TripFailure;
  onChange(end: TripEnd): void;
}

/** The home screen with no total: empty, loading or failed. */
export function TripStatus({ failure: planned, onChange }: Props) {
  const failure = useShownFailure(planned);
  const { tables, hasFailed } = useTablesStore();
  const { from, to, isAtlasChosen } = useTrip();
  const hasRadar = useHasRadar();

  function waysOn(cause: ShownFailure): WayOn[] {
    const retry = { label: t('action.retry'), onPress: isAtlasChosen ? () => chooseAtlas(false) : planAgain };
    const atlas = { label: t('home.useAtlas'), onPress: () => chooseAtlas(true) };
    const changeTo = { label: t('home.changeTo'), onPress: () => onChange('to') };
    const changeFrom = { label: t('home.changeFrom'), onPress: () => onChange('from') };
    switch (cause) {
      case 'samePlace':
      case 'outsideTurkey':
      case 'carFree':
        return [changeTo, changeFrom];
      case 'noRoute':
        if (isAtlasChosen) return [retry, changeTo];
        return hasRadar ? [atlas, changeTo] : [changeTo, changeFrom];
      case 'needsFerry':
        return [
          { label: t('home.allowFerries'), onPress: () => changeOptions({ avoidFerries: false }) },
          changeTo,
        ];
      case 'needsToll':
        return [{ label: t('home.useAllTolls'), onPress: restoreAllTolls }];
      case 'unexpected':
        return [retry, changeTo, changeFrom];
      case 'wrongRoute':
        return [atlas, retry, changeTo];
      case 'unreachable':
      case 'unavailable':
      case 'busy':
      case 'badReply':
        return [retry, atlas];
      case 'offline':
      case 'badKey':
      case 'quota':
      case 'replyTooLarge':
        return [atlas, retry];
    }
  }

  function tryExample(start: string, end: string) {
    if (tables) {
      setEnds({
        from: searchPlaces(start, tables.geometry.gazetteer).places[0],
        to: searchPlaces(end, tables.geometry.gazetteer).places[0],
      });
    }
  }

  if (hasFailed) {
    return (
      <Failure
        icon="alert-circle-outline"
        message={t('home.tablesFailed')}
        waysOn={[{ label: t('action.retry'), onPress: fetchTables }]}
      />
    );
  }
  if (failure) {
    const icon = failure === 'offline' ? 'wifi-off' : 'alert-circle-outline';
    return <Failure icon={icon} message={t(`failure.${failure}`)} waysOn={waysOn(failure)} />;
  }
  if (!from || !to) return <Welcome isReady={!!tables} onTry={tryExample} />;
  return (
    <Stack $padX="lg" $padY="xl">
      <Progress label={t('home.loading')} />
    </Stack>
  );
}
