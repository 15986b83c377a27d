import { useIsFocused } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { labelKey } from '@/core/folding';
import type { Move } from '@/core/ordering';
import type { Option, OptionInput, OptionKind } from '@/core/types';
import { useStorage } from '@/providers/StorageProvider';
import * as catalog from '@/store/catalogSlice';
import { useAppSelector } from '@/store/store';

import { useRead, type Reading } from './useRead';
import { useReportFailedWrite } from './useSubmit';

export function useOptions(kind: OptionKind): Option[] {
  return useAppSelector((state) => catalog.selectOptionsOfKind(state, kind));
}

export function useOptionsById(): Map<string, Option> {
  return useAppSelector(catalog.selectOptionsById);
}

/** How many parts use each option, read each time that the screen is shown. */
export function useOptionUse(): Reading<Map<string, number> | undefined> {
  const { repository } = useStorage();
  const isFocused = useIsFocused();
  return useRead(
    useCallback(
      async () => (isFocused ? repository.countOptionUse() : undefined),
      [repository, isFocused],
    ),
  );
}

interface OptionActions {
  create(kind: OptionKind, input: OptionInput): Promise<Option>;
  /** Gives the option that has this label already, if there is one. */
  findOrCreate(kind: OptionKind, input: OptionInput): Promise<{ option: Option; existed: boolean }>;
  update(id: string, input: OptionInput): Promise<void>;
  remove(option: Option): Promise<void>;
  move(move: Move): void;
}

export function useOptionActions(): OptionActions {
  const { repository, parts } = useStorage();
  const options = useAppSelector((state) => state.catalog.options);
  const dispatch = useDispatch();
  const reportFailedWrite = useReportFailedWrite();

  return useMemo(() => {
    const create: OptionActions['create'] = async (kind, input) =>
      dispatch(catalog.optionSaved(await repository.createOption(kind, input))).payload;
    return {
      create,
      async findOrCreate(kind, input) {
        const key = labelKey(input.label);
        const found = options.find(
          (option) => option.kind === kind && labelKey(option.label) === key,
        );
        return { option: found ?? (await create(kind, input)), existed: found !== undefined };
      },
      async update(id, input) {
        dispatch(catalog.optionSaved(await repository.updateOption(id, input)));
      },
      async remove(option) {
        await repository.deleteOption(option.id);
        parts.forget((part) => part[`${option.kind}Id`] === option.id);
        dispatch(catalog.optionDeleted(option));
      },
      move(move) {
        dispatch(catalog.optionMoved(move));
        repository.reorderOption(move).catch((error: unknown) => {
          dispatch(catalog.optionsRestored(options));
          reportFailedWrite(error);
        });
      },
    };
  }, [repository, parts, options, dispatch, reportFailedWrite]);
}
