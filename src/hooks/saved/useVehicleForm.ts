import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { FuelType } from '../../types/fuel';
import type { Body } from '../../types/tolls';
import type { CatalogueModel, Figures, GarageVehicle, VehicleForm } from '../../types/vehicles';
import { kindOfBody } from '../../utils/vehicles/bodies';
import { figuresNeededBy } from '../../utils/vehicles/figures';
import {
  initialVehicleForm,
  suggestedFields,
  vehicleFormSchema,
  vehicleOfForm,
  withFuel,
} from '../../utils/vehicles/vehicleForm';
import { saveVehicle } from './useGarage';

export function useVehicleForm(saved?: GarageVehicle, car?: CatalogueModel) {
  const { control, formState, getValues, handleSubmit, setValue } = useForm<VehicleForm>({
    resolver: yupResolver(vehicleFormSchema),
    defaultValues: initialVehicleForm(saved, car),
    mode: 'onTouched',
  });
  const [typed, setTyped] = useState<ReadonlySet<keyof Figures>>(new Set());
  const [isSaved, setIsSaved] = useState(false);
  const fuelType = useWatch({ control, name: 'fuelType' });
  const body = useWatch({ control, name: 'body' });

  function changeFuel(next: FuelType) {
    const form = withFuel(getValues(), next, car, typed);
    for (const name of ['fuelType', 'cityL100', 'highwayL100', 'kwh100'] as const) {
      setValue(name, form[name], { shouldDirty: true, shouldValidate: formState.isSubmitted });
    }
  }

  function changeBody(next: Body) {
    setValue('body', next, { shouldDirty: true });
    setValue('tollClass', kindOfBody(next, getValues('tollClass')).tollClass, { shouldDirty: true });
  }

  const shownFigures = figuresNeededBy(fuelType);
  return {
    control,
    fuelType,
    changeFuel,
    body,
    changeBody,
    shownFigures,
    /** Whether a figure on screen is the catalogue's and not the driver's. */
    hasSuggestion:
      !!car &&
      suggestedFields(getValues(), car, typed).some(name => shownFigures.includes(name) && getValues(name)),
    markTyped: (name: keyof Figures) => !typed.has(name) && setTyped(new Set([...typed, name])),
    hasUnsavedText: formState.isDirty && !isSaved,
    isSaving: formState.isSubmitting || isSaved,
    isSaved,
    save: handleSubmit(async form =>
      setIsSaved(await saveVehicle(vehicleOfForm(form, car?.id ?? saved?.catalogueId), saved)),
    ),
  };
}
