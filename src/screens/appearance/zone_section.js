import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {View} from 'react-native';
import {Slider} from '../../components/controls/slider';
import {HeroCard} from '../../components/layout/hero_card';
import {SectionHeader} from '../../components/layout/section_header';
import {Surface} from '../../components/layout/surface';
import {NotchIllustration} from '../../components/notch/notch_illustration';
import {useStore} from '../../components/store_context';
import {SERVICE_STATES} from '../../stores/Service';
import {useTheme} from '../../theme/theme_context';

const SLIDER_LABELS = {
  zoneWidthDp: 'Width',
  zoneHeightDp: 'Height',
  zoneOffsetDp: 'Horizontal offset',
};

const INACTIVE_CAPTIONS = {
  [SERVICE_STATES.paused]: 'Off while Brim is paused',
  [SERVICE_STATES.needsPermission]: 'Off while a permission is missing',
};

function describeZone({service, settings, system}) {
  if (!service.isRunning) {
    return INACTIVE_CAPTIONS[service.state];
  }
  if (service.isHiddenByRotation) {
    return 'Hidden in landscape';
  }
  if (settings.record.isZoneAdjusted) {
    return 'Adjusted by you';
  }
  return system.display.cutouts.length > 0
    ? 'Fitted to your camera'
    : 'Centered at the top';
}

export const ZoneSection = observer(function ZoneSection() {
  const {tw} = useTheme();
  const root = useStore();
  const {service, zone} = root;

  // A slider that unmounts during a drag reports no end of it.
  useEffect(() => zone.cancelPreview, [zone]);

  return (
    <View>
      <HeroCard hasGlow={service.canShowWindows}>
        <NotchIllustration
          caption={describeZone(root)}
          isZoneActive={service.canShowWindows}
        />
      </HeroCard>
      <SectionHeader
        title="Notch zone"
        action={{label: 'Detect again', onPress: () => zone.detectZone()}}
      />
      <Surface style={tw`pb-1`}>
        {Object.entries(SLIDER_LABELS).map(([name, label]) => (
          <Slider
            key={name}
            label={label}
            unit="dp"
            {...zone.ranges[name]}
            value={zone.dimensions[name]}
            onChange={value => zone.previewZone({[name]: value})}
            onCommit={value => zone.saveZone({[name]: value})}
            onCancel={zone.cancelPreview}
          />
        ))}
      </Surface>
    </View>
  );
});
