import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { defaultType, loadSubtaskTypes } from '../../application/writes/createSubtask';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import type { SubtaskType } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';

type Props = Readonly<{
  parentKey: string;
  /** Null is the plain type. */
  value: string | null;
  isLocked: boolean;
  onChange: (typeId: string) => void;
}>;

/** Shows only where the parent's project has several sub-task types. */
export function TypeChoice({ parentKey, value, isLocked, onChange }: Props): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const [types, setTypes] = useState<readonly SubtaskType[] | null>(null);
  const recoveries = useAppSelector((state) => state.contact.recoveries);
  const isLoaded = types !== null;
  useEffect(() => {
    if (isLoaded) return;
    void dispatch(loadSubtaskTypes(parentKey.replace(/-\d+$/, ''))).then(
      (outcome) => outcome.status === 'done' && setTypes(outcome.value)
    );
  }, [dispatch, parentKey, isLoaded, recoveries]);

  if (!types || types.length < 2) return null;
  const chosenId = value ?? defaultType(types)?.id;
  return (
    <View style={layout.tightStack}>
      <Label aria-hidden type="caption" tone="inkMuted">
        {t('field.type')}
      </Label>
      <View role="radiogroup" aria-label={t('field.type')} style={layout.wrappingRow}>
        {types.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            testID={`subtask-type-${id}`}
            role="radio"
            aria-checked={id === chosenId}
            isChosen={id === chosenId}
            disabled={isLocked}
            onPress={() => onChange(id)}
            text={name}
            language={null}
          />
        ))}
      </View>
    </View>
  );
}
