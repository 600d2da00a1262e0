import Apple from 'lucide-react-native/icons/apple';
import Armchair from 'lucide-react-native/icons/armchair';
import Backpack from 'lucide-react-native/icons/backpack';
import Book from 'lucide-react-native/icons/book';
import Car from 'lucide-react-native/icons/car';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Faucet from 'lucide-react-native/icons/faucet';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Handbag from 'lucide-react-native/icons/handbag';
import House from 'lucide-react-native/icons/house';
import Laptop from 'lucide-react-native/icons/laptop';
import Milk from 'lucide-react-native/icons/milk';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plug from 'lucide-react-native/icons/plug';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Soup from 'lucide-react-native/icons/soup';
import Toilet from 'lucide-react-native/icons/toilet';
import Tv from 'lucide-react-native/icons/tv';
import Umbrella from 'lucide-react-native/icons/umbrella';
import User from 'lucide-react-native/icons/user';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { OBJECT_CATEGORIES } from '../../constants/objectCategories';

export const CATEGORY_ICONS = {
  personal: Backpack,
  furniture: House,
  electronics: Plug,
  kitchen: CookingPot,
  food: Apple,
  street: Car,
  animals: PawPrint,
  sports: Volleyball,
};

const OBJECT_ICONS = {
  backpack: Backpack,
  book: Book,
  bottle: Milk,
  bowl: Soup,
  'cell phone': Smartphone,
  chair: Armchair,
  cup: GlassWater,
  handbag: Handbag,
  laptop: Laptop,
  person: User,
  remote: Tv,
  sink: Faucet,
  spoon: Utensils,
  toilet: Toilet,
  umbrella: Umbrella,
};

/** The class's own icon, or else the icon of its category. */
export function getObjectIcon(label) {
  const category = Object.keys(OBJECT_CATEGORIES).find(name =>
    OBJECT_CATEGORIES[name].labels.includes(label),
  );
  return OBJECT_ICONS[label] ?? CATEGORY_ICONS[category];
}
