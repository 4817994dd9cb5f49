import { useNavigation } from '@react-navigation/native';
import ImagesIcon from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ImagePage } from './ImagePage';
import { ImagePager } from './ImagePager';
import { ShareHeader } from './ShareHeader';
import { UnreadableImagePage } from './UnreadableImagePage';

/** One page for each image. A page mounts, and so is translated and counted, when first shown. */
export function ImagesShare({ share, onClose }) {
  const { imageUris, omittedImageCount } = share;
  const { t } = useTranslation('share');
  const navigation = useNavigation();
  const [pageIndex, setPageIndex] = useState(0);
  const [visitedIndexes, setVisitedIndexes] = useState([0]);
  const [chosenLanguages, setChosenLanguages] = useState(null);
  const total = imageUris.length;
  const isPaged = total > 1;

  function showPage(index) {
    setPageIndex(index);
    setVisitedIndexes(indexes => [...new Set([...indexes, index])]);
  }

  // With several images the share stays in the stack, so that Back leads to the others.
  function openRow({ id }) {
    const openRoute = isPaged ? navigation.navigate : navigation.replace;
    openRoute('PhotoResult', { translationId: id });
  }

  const omissionBanner = omittedImageCount > 0 && pageIndex === 0 && (
    <Banner
      icon={ImagesIcon}
      title={t('omitted.title', { total })}
      message={t('omitted.message', { count: omittedImageCount })}
    />
  );

  return (
    <>
      <ShareHeader
        title={
          isPaged
            ? t('titles.page', { number: pageIndex + 1, total })
            : t('titles.image')
        }
        onClose={onClose}
      />
      {isPaged && (
        <ImagePager
          uris={imageUris}
          selectedIndex={pageIndex}
          onSelect={showPage}
        />
      )}
      {imageUris[pageIndex] === null && (
        <UnreadableImagePage>{omissionBanner}</UnreadableImagePage>
      )}
      {visitedIndexes
        .filter(index => imageUris[index] !== null)
        .map(index => (
          <ImagePage
            key={index}
            uri={imageUris[index]}
            isShown={index === pageIndex}
            chosenLanguages={chosenLanguages}
            onChooseLanguages={setChosenLanguages}
            onOpen={openRow}
          >
            {omissionBanner}
          </ImagePage>
        ))}
    </>
  );
}
