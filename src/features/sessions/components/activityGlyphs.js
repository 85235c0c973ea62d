import IconActivity from '@tabler/icons-react-native/IconActivity';
import IconBarbell from '@tabler/icons-react-native/IconBarbell';
import IconBike from '@tabler/icons-react-native/IconBike';
import IconFlame from '@tabler/icons-react-native/IconFlame';
import IconRun from '@tabler/icons-react-native/IconRun';
import IconTrekking from '@tabler/icons-react-native/IconTrekking';

export const ACTIVITY_GLYPHS = {
  run: IconRun,
  cycle: IconBike,
  gym: IconBarbell,
  hike: IconTrekking,
  sauna: IconFlame,
  other: IconActivity,
};
