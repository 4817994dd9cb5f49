import MessageSquareReplyIcon from 'lucide-react-native/icons/message-square-reply';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import WandSparklesIcon from 'lucide-react-native/icons/wand-sparkles';

export const MODE_ICONS = {
  polish: WandSparklesIcon,
  tone: SlidersHorizontalIcon,
  reply: MessageSquareReplyIcon,
};
