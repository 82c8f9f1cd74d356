import type { Song } from '../../model/song';

export interface ToolChipProps {
  song: Song;
  onPress: () => void;
}

export interface ToolSheetProps {
  song: Song;
  onClose: () => void;
}
