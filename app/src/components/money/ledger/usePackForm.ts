import { StackActions, useNavigation } from '@react-navigation/native';
import { packInput, packPatch, parsePrice, type FieldErrors, type Pack } from '@wellness/core';
import { useApi } from '../../../redux/hooks';
import { typedNumber } from '../../../utils/format/typedNumber';
import { amountText } from '../../../utils/money/typedAmount';
import { useRecordForm, type RecordForm } from '../../editing/useRecordForm';
import { useLeaveGuard } from '../../frame/LeaveGuard';

export interface PackValues {
  name: string;
  visits: string;
  priceMinor: string;
  /** Null is any service. */
  serviceIds: string[] | null;
  expiresOn: string;
  opening: boolean;
}

const VISITS = /visits?|sessions?|class(es)?/i;

export function packValuesOf(pack: Pack | undefined): PackValues {
  return {
    name: pack?.name ?? '',
    visits: pack ? String(pack.visits) : '',
    priceMinor: pack ? amountText(pack.priceMinor, pack.currency) : '',
    serviceIds: pack?.serviceIds ?? null,
    expiresOn: pack?.expiresOn ?? '',
    opening: pack?.opening ?? false,
  };
}

export function usePackForm(
  pack: Pack | undefined,
  clientId: string,
  currency: string,
): RecordForm<PackValues> {
  const api = useApi();
  const navigation = useNavigation();
  const { leave } = useLeaveGuard();
  const priceOf = ({ opening, priceMinor }: PackValues) =>
    opening ? { minor: pack?.priceMinor ?? 0 } : parsePrice(priceMinor, currency);
  return useRecordForm({
    resource: 'packs',
    subject: 'This pack',
    record: pack,
    valuesOf: packValuesOf,
    // A refund can leave a pack with no visits, which a new one cannot have.
    schema: pack ? (packPatch as unknown as typeof packInput) : packInput,
    toRequest(values) {
      const price = priceOf(values);
      return {
        ...values,
        clientId,
        visits: values.visits.trim() ? typedNumber(values.visits, VISITS) : NaN,
        priceMinor: 'minor' in price ? price.minor : undefined,
        expiresOn: values.expiresOn || null,
      };
    },
    check(values): FieldErrors {
      const price = priceOf(values);
      return {
        ...('error' in price && { priceMinor: price.error }),
        ...(values.serviceIds?.length === 0 && {
          serviceIds: 'Choose a service, or turn on “For any service”.',
        }),
      };
    },
    create: (fields) => api('createPack', fields),
    async update({ id, version }, { opening, ...changes }) {
      // Only after a save whose answer was lost can this differ from what is stored.
      if (opening !== undefined)
        throw new Error(
          'An earlier try saved this pack already. To change “Sold before you used this app”, delete it and add it again.',
        );
      return api('updatePack', { id, version, ...changes });
    },
    // The next thing to do with a new pack is to take its payment.
    onSaved: ({ id }) =>
      leave(pack ? undefined : () => navigation.dispatch(StackActions.replace('Pack', { id }))),
  });
}
