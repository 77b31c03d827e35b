import ambulanceArt from '@lobehub/fluent-emoji-3d/assets/1f691.webp';
import fireEngineArt from '@lobehub/fluent-emoji-3d/assets/1f692.webp';
import policeCarArt from '@lobehub/fluent-emoji-3d/assets/1f693.webp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSystemActions } from '@/components';
import {
  ArtCircle,
  type ArtSource,
  Card,
  Icon,
  IconButton,
  ListCard,
  Section,
  Text,
  type Tint,
} from '@/design-system';

import { EMERGENCY_CONTACTS } from './bundled-content';

export function EmergencyContacts(): ReactElement {
  const { police, fire, ambulance, embassy, consularHotline } = EMERGENCY_CONTACTS;
  return (
    <>
      <View className="flex-row gap-2.5">
        <EmergencyTile {...police} art={policeCarArt} tint="blue" />
        <EmergencyTile {...fire} art={fireEngineArt} tint="orange" />
        <EmergencyTile {...ambulance} art={ambulanceArt} tint="green" />
      </View>
      <Section title="领事保护">
        <ListCard>
          <ConsularRow {...embassy} />
          <ConsularRow {...consularHotline} />
        </ListCard>
      </Section>
    </>
  );
}

interface EmergencyTileProps {
  name: string;
  number: string;
  art: ArtSource;
  tint: Tint;
}

function EmergencyTile({ name, number, art, tint }: EmergencyTileProps): ReactElement {
  const { callPhone } = useSystemActions();
  return (
    <Card
      aria-label={`拨打${name} ${number}`}
      onPress={() => callPhone(number)}
      className="flex-1 items-center gap-1 px-2.5 py-3.5"
    >
      <ArtCircle source={art} tint={tint} />
      <Text variant="display" font="numeric">
        {number}
      </Text>
      <View className="min-h-9 flex-row items-center justify-center gap-1 self-stretch rounded-full bg-danger">
        <Icon name="call" size={14} color="on-primary" />
        <Text font="bold" color="on-primary">
          {name}
        </Text>
      </View>
    </Card>
  );
}

/** Dials and copies the international form, which also works from a roaming Chinese SIM. */
function ConsularRow({ name, number, internationalNumber }: typeof EMERGENCY_CONTACTS.embassy): ReactElement {
  const { callPhone, copyText } = useSystemActions();
  return (
    <View className="flex-row items-center py-3">
      <View className="flex-1">
        <Text variant="caption" color="foreground-secondary">
          {name}
        </Text>
        <Text selectable variant="title" font="numeric">
          {number}
        </Text>
      </View>
      <IconButton
        variant="tinted"
        icon="copy-outline"
        label={`复制 ${number}`}
        onPress={() => copyText(internationalNumber, '号码已复制')}
      />
      <IconButton
        variant="tinted"
        icon="call"
        label={`拨打${name} ${number}`}
        onPress={() => callPhone(internationalNumber)}
      />
    </View>
  );
}
