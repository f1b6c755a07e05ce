import {useState, type ReactNode} from 'react';
import type {Privacy} from '../../../cards/kit/stage';
import {CARDS, isStubStyle} from '../../../domain/sharing/catalogue';
import {
  withCrops,
  type CardPhoto,
  type CardRequest,
} from '../../../domain/sharing/content';
import type {Crop} from '../../../domain/sharing/crop';
import {useGetCardQuery, useSaveCropMutation} from '../../../state/cardsApi';
import {BarHeader} from '../../../ui/BarHeader';
import {Chip} from '../../../ui/Chip';
import {ChipRow} from '../../../ui/ChipRow';
import {Loaded} from '../../../ui/Loaded';
import {Notice} from '../../../ui/Notice';
import {PinnedBar} from '../../../ui/PinnedBar';
import {Screen} from '../../../ui/Screen';
import {ExportControls} from '../export/ExportControls';
import {useCardChoice} from '../useCardChoice';
import {CardPreview} from './CardPreview';
import {CropButtons} from './CropButtons';
import {FillCardButton} from './FillCardButton';
import {PhotoChooser} from './PhotoChooser';
import {PrivacyChips} from './PrivacyChips';
import {StubStyles} from './StubStyles';
import {SubjectPicker} from './SubjectPicker';

export function CardEditor({opensOn}: {opensOn: CardRequest}): ReactNode {
  const choice = useCardChoice(opensOn);
  const {id} = choice.request;
  const query = useGetCardQuery(choice.request);
  const [saveCrop, cropSaving] = useSaveCropMutation();
  const [privacy, setPrivacy] = useState<Privacy>({});
  // Kept here as well as saved, so that an export matches the preview even before a save has ended.
  const [crops, setCrops] = useState<Record<string, Crop>>({});
  const [touchedId, setTouchedId] = useState<string | null>(null);
  const [isAdjusting, setIsAdjusting] = useState(false);

  const handleCrop = (photo: CardPhoto): void => {
    setCrops(earlier => ({...earlier, [photo.id]: photo.crop}));
    setTouchedId(photo.id);
    saveCrop(photo);
  };

  return (
    <Screen>
      <BarHeader title={CARDS[id].title} />
      <Loaded query={query}>
        {saved => {
          const content = withCrops(saved, crops);
          const {photos} = content;
          const adjusted =
            (id === 'collage' &&
              photos?.choices.find(photo => photo.id === touchedId)) ||
            photos?.chosen;
          const isCropping = isAdjusting && !!adjusted;
          return (
            <>
              <SubjectPicker
                content={content}
                onChange={choice.chooseSubject}
              />
              <CardPreview
                content={content}
                privacy={privacy}
                onCrop={handleCrop}
              />
              <PinnedBar>
                <Notice message={(cropSaving.error ?? choice.error)?.message} />
                {isStubStyle(id) && !isCropping && (
                  <StubStyles value={id} onChange={choice.chooseStyle} />
                )}
                {isCropping ? (
                  <CropButtons
                    photo={adjusted}
                    onCrop={handleCrop}
                    onDone={() => setIsAdjusting(false)}
                  />
                ) : (
                  <ChipRow scrolls>
                    {photos && (
                      <PhotoChooser
                        photos={photos}
                        allowsNone={id !== 'collage'}
                      />
                    )}
                    {adjusted && (
                      <Chip
                        label="Adjust"
                        aria-label="Adjust photo"
                        icon="crop"
                        onPress={() => setIsAdjusting(true)}
                      />
                    )}
                    <PrivacyChips
                      id={id}
                      privacy={privacy}
                      onChange={setPrivacy}
                    />
                  </ChipRow>
                )}
                {content.facts === null && <FillCardButton id={id} />}
                <ExportControls
                  content={content}
                  privacy={privacy}
                  onExport={choice.rememberStyle}
                />
              </PinnedBar>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
