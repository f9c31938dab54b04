import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}

      onPress={() => onChange(!value)}
      className="web:-outline-offset-4"
    >
      <Row {...row}>
        <View
          className={`w-12 rounded-full p-1 ${value ? 'items-end bg-action' : 'items-start bg-outline'}`}
        >
          <View className="h-5 w-5 rounded-full bg-white" />
        </View>
      </Row>
    </Touchable>
  );
}
