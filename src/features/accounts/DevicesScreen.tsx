import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { useSession } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { formatLocalDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/Button';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { RowSkeleton } from '@/ui/RowSkeleton';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { ConfirmSheet } from '@/ui/Sheet';

import { useDevices, useRemoveDevice } from './queries';

type Device = Schemas['DeviceSummary'];

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const { family } = useSession();
  const devicesQuery = useDevices();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  return (
    <Screen title={translateMessage('devices.title')}>
      <QueryBoundary query={devicesQuery} fallback={<RowSkeleton rowCount={3} />}>
        {({ devices }) => (
          <RowGroup>
            {devices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                onRemove={() => setSelectedDevice(device)}
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
      {family.children.length > 0 && <SectionHeader title={translateMessage('devices.add')} />}
      <RowGroup>
        {family.children.map(({ id, name, avatar }) => (
          <Row
            key={id}
            leading={<Avatar name={avatar} />}
            title={translateMessage('devices.pairChild', { name })}
            onPress={() => navigation.navigate('PairDevice', { childId: id })}
          />
        ))}
      </RowGroup>
      {selectedDevice && (
        <RemoveDeviceSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </Screen>
  );
}

function DeviceRow({ device, onRemove }: { device: Device; onRemove: () => void }) {
  const { deviceId, family } = useSession();
  const isCurrent = device.id === deviceId;
  const date = formatLocalDate(device.pairedAt, family.timeZone, 'withYearShort');
  return (
    <Row
      leading={device.avatar ? <Avatar name={device.avatar} /> : <IconCircle icon={Smartphone} />}
      title={device.name}
      subtitle={
        isCurrent
          ? translateMessage('devices.current')
          : translateMessage('devices.detail', { name: device.userName, date })
      }
      trailing={
        !isCurrent && (
          <IconButton
            variant="plain"
            icon={Trash}
            label={translateMessage('devices.removeLabel', {
              name: device.userName,
              device: device.name,
            })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}

function RemoveDeviceSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const removeDevice = useRemoveDevice();
  const name = device.userName;
  return (
    <ConfirmSheet
      title={translateMessage('devices.removeTitle', { name, device: device.name })}
      message={translateMessage(device.avatar ? 'devices.removeChild' : 'devices.removeParent', {
        name,
      })}
      confirmLabel={translateMessage('devices.removeConfirm')}
      isLoading={removeDevice.isPending}
      onConfirm={() => removeDevice.mutate(device.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <ErrorNotice error={removeDevice.error} />
    </ConfirmSheet>
  );
}
