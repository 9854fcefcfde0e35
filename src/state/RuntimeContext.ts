import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ClubContext } from '@/domain/CommandContext';
import type { ZoneRecords } from '@/domain/records/ZoneRecords';
import type { Services } from '@/services/Services';
import type { Actions, Runtime } from './createRuntime';
import { selectZone } from './selectors';
import type { AppState } from './store';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider.');
  return runtime;
}

export function useActions(): Actions {
  return useRuntime().actions;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRuntime().store, selector);
}

export function useUserId(): string {
  return useAppState((state) => state.userId);
}

/** The current time. The caller renders again once a minute. */
export function useNow(): number {
  return useAppState((state) => state.now);
}

/** Subscribes to one value of a club. List rows use this, so that unrelated edits skip them. */
export function useClubValue<Value>(
  clubId: string,
  selector: (records: ZoneRecords, userId: string) => Value,
): Value {
  return useAppState((state) => selector(selectZone(state, clubId), state.userId));
}

/** Subscribes to every change of a club. */
export function useClubContext(clubId: string): ClubContext {
  return { records: useClubValue(clubId, (records) => records), userId: useUserId() };
}
