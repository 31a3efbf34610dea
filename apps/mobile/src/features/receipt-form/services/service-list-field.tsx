import { useLingui } from '@lingui/react/macro';
import type { Service } from '@shoe-repair/contract/catalog';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../../api/query-view';
import { CurrencyInput } from '../../../forms/currency-input';
import { useFormat } from '../../../i18n/use-format';
import { CheckRow } from '../../../ui/check-row';
import { Field } from '../../../ui/field';
import { FieldError } from '../../../ui/field-error';
import { ListSkeleton } from '../../../ui/list-skeleton';
import { RowGroup } from '../../../ui/row-group';
import { SPACING } from '../../../ui/tokens';
import { useServicesQuery } from '../../catalog/catalog-queries';
import { EmptyCatalogBanner } from './empty-catalog-banner';
import { KeepListPriceButton } from './keep-list-price-button';
import { useServiceOptions, type ServiceOption } from './use-service-options';

/** The same field as `ServiceChipsField`, laid out for a screen of its own. */
export function ServiceListField({ itemIndex }: { itemIndex: number }) {
  return (
    <QueryView query={useServicesQuery()} skeleton={<ListSkeleton leading="none" />}>
      {(catalog) => <ServiceList itemIndex={itemIndex} catalog={catalog} />}
    </QueryView>
  );
}

function ServiceList({ itemIndex, catalog }: { itemIndex: number; catalog: Service[] }) {
  const { options, selectionError } = useServiceOptions(itemIndex, catalog);
  if (options.length === 0) {
    return <EmptyCatalogBanner />;
  }
  return (
    <Field error={selectionError}>
      <RowGroup>
        {options.map((option) => (
          <ServiceOptionRow key={option.service.id} option={option} />
        ))}
      </RowGroup>
    </Field>
  );
}

function ServiceOptionRow({ option }: { option: ServiceOption }) {
  const { t } = useLingui();
  const format = useFormat();
  const { isSelected, priceError } = option;
  const { name: serviceName, listPrice } = option.service;
  return (
    <>
      <CheckRow
        title={serviceName}
        value={isSelected || listPrice === 0 ? undefined : format.formatAmount(listPrice)}
        checked={isSelected}
        onPress={option.toggleSelection}
        trailing={
          isSelected && (
            <CurrencyInput
              label={t`Price of ${serviceName}`}
              placeholder="0"
              value={option.priceText}
              invalid={Boolean(priceError)}
              autoFocus={option.isPriceRequested}
              onChangeText={option.changePrice}
            />
          )
        }
      />
      {Boolean(priceError) && (
        <View style={styles.detail}>
          <FieldError message={priceError} />
        </View>
      )}
      <KeepListPriceButton option={option} style={styles.detail} />
    </>
  );
}

const styles = StyleSheet.create({
  detail: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
