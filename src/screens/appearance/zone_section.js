import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {Slider} from '../../components/controls/slider';
import {HeroCard} from '../../components/layout/hero_card';
import {SectionHeader} from '../../components/layout/section_header';
import {Surface} from '../../components/layout/surface';
import {NotchIllustration} from '../../components/notch/notch_illustration';
import {useStore} from '../../components/store_context';
import {useTheme} from '../../theme/theme_context';
import {getZoneRanges} from '../../utils/zone_geometry';

const SLIDER_LABELS = {
  zoneWidthDp: 'Width',
  zoneHeightDp: 'Height',
  zoneOffsetDp: 'Horizontal offset',
};

export const ZoneSection = observer(function ZoneSection() {
  const {tw} = useTheme();
  const {settings, system, zone} = useStore();
  const detectedCaption =
    system.display.cutouts.length > 0
      ? 'Fitted to your camera'
      : 'Centered at the top';
  return (
    <View>
      <HeroCard>
        <NotchIllustration
          caption={
            settings.record.isZoneAdjusted ? 'Adjusted by you' : detectedCaption
          }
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
            {...getZoneRanges(system.display)[name]}
            value={zone.dimensions[name]}
            onChange={value => zone.previewZone({[name]: value})}
            onCommit={value => zone.saveZone({[name]: value})}
          />
        ))}
      </Surface>
    </View>
  );
});
