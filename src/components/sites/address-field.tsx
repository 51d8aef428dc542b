import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { AddressSuggestion } from '@/api/generated';
import { AddressSuggestions } from '@/components/sites/address-suggestions';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import type { SiteFormApi } from '@/hooks/sites/use-site-form';

const MIN_SEARCH_LENGTH = 2;
/** The field also takes map links, which are longer than any address. */
const MAX_SEARCH_LENGTH = 2000;
const USER_EDIT_OPTIONS = { shouldDirty: true };

export function AddressField({ form }: { form: SiteFormApi }): ReactElement {
  const { t } = useTranslation();
  const [address, isConfirmed, centre] = useWatch({
    control: form.control,
    name: ['address', 'isAddressConfirmed', 'centre'],
  });
  const [coordinatesLabel, setCoordinatesLabel] = useState<string>();
  const searchText = address.trim();

  function editAddress(text: string): void {
    form.setValue('address', text, USER_EDIT_OPTIONS);
    form.setValue('isAddressConfirmed', false);
    form.clearErrors('address');
  }

  function confirmAddress(): void {
    Keyboard.dismiss();
    form.setValue('isAddressConfirmed', true);
    form.clearErrors('address');
  }

  function pickSuggestion({ kind, label, lat, lon, isPartial }: AddressSuggestion): void {
    // A town or street that is only part of the typed address gives the position, not the text.
    const isTypedTextKept = isPartial && (kind === 'town' || kind === 'street');
    form.setValue('address', isTypedTextKept ? searchText : label, USER_EDIT_OPTIONS);
    setCoordinatesLabel(kind === 'coordinates' ? label : undefined);
    form.setValue('addressCentre', { lat, lon });
    form.setValue('centre', { lat, lon }, USER_EDIT_OPTIONS);
    confirmAddress();
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="address"
        label={t('sites.address.label')}
        placeholder={t('sites.address.placeholder')}
        hint={address === coordinatesLabel ? t('sites.address.coordinatesHint') : undefined}
        icon="search"
        isWrapping
        maxLength={MAX_SEARCH_LENGTH}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={editAddress}
      />
      {!isConfirmed && searchText.length >= MIN_SEARCH_LENGTH && (
        <AddressSuggestions searchText={searchText} onPick={pickSuggestion} />
      )}
      {!isConfirmed && searchText !== '' && centre && (
        <Button
          label={t('sites.address.keepPin')}
          icon="pin"
          variant="secondary"
          size="small"
          onPress={confirmAddress}
        />
      )}
    </>
  );
}
