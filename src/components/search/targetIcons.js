import Armchair from 'lucide-react-native/icons/armchair';
import Backpack from 'lucide-react-native/icons/backpack';
import Book from 'lucide-react-native/icons/book';
import Faucet from 'lucide-react-native/icons/faucet';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HandPlatter from 'lucide-react-native/icons/hand-platter';
import Handbag from 'lucide-react-native/icons/handbag';
import Laptop from 'lucide-react-native/icons/laptop';
import Milk from 'lucide-react-native/icons/milk';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Soup from 'lucide-react-native/icons/soup';
import Toilet from 'lucide-react-native/icons/toilet';
import Tv from 'lucide-react-native/icons/tv';
import Umbrella from 'lucide-react-native/icons/umbrella';
import User from 'lucide-react-native/icons/user';
import Utensils from 'lucide-react-native/icons/utensils';

/** An icon for each everyday class. */
export const TARGET_ICONS = {
  backpack: Backpack,
  book: Book,
  bottle: Milk,
  bowl: Soup,
  'cell phone': Smartphone,
  chair: Armchair,
  cup: GlassWater,
  'dining table': HandPlatter,
  handbag: Handbag,
  laptop: Laptop,
  person: User,
  remote: Tv,
  sink: Faucet,
  spoon: Utensils,
  toilet: Toilet,
  umbrella: Umbrella,
};
