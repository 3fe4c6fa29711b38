import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Select } from '../../components/form/Select';
import { STATE_OPTIONS } from '../../domain/states';
import {
  type BranchView,
  type StateCode,
  useListMunicipalitiesQuery,
} from '../../services/api/generated';
import { listCities } from './cities';
import type { CityChoice } from './useSearchOrigin';

interface CityPickerProps {
  branches: readonly BranchView[];
  choice: CityChoice;
  onChange: (choice: CityChoice) => void;
}

export function CityPicker({ branches, choice: { state, city }, onChange }: CityPickerProps) {
  const { t } = useTranslation();
  const { currentData: municipalities, isFetching } = useListMunicipalitiesQuery(
    state ? { state } : skipToken,
  );
  const cities = useMemo(
    () => (state ? listCities(state, municipalities ?? [], branches) : []),
    [state, municipalities, branches],
  );
  const partialListHint = t(isFetching ? 'branches.picker.loading' : 'branches.picker.incomplete');

  return (
    <>
      <Select
        label={t('branches.picker.state')}
        options={STATE_OPTIONS}
        value={state}
        onChange={(value) => onChange({ state: value ? (value as StateCode) : undefined })}
      />
      <Select
        label={t('branches.picker.city')}
        placeholder={state ? undefined : t('branches.picker.stateFirst')}
        hint={state && !municipalities ? partialListHint : undefined}
        options={cities.map(({ key, name }) => ({ value: key, label: name }))}
        value={city?.key}
        onChange={(value) => onChange({ state, city: cities.find(({ key }) => key === value) })}
      />
    </>
  );
}
