import { thumbnailOf } from '@meal-decider/core/media/photo';
import type { Recipe } from '@meal-decider/core/recipes/recipe';
import { pictureFor } from '@meal-decider/core/wheel/picture';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FoodPicture } from '~/components/food/FoodPicture';
import { Photo } from '~/components/kit/Photo';
import { colorFor } from '~/theme/colorFor';
import { pastelColors } from '~/theme/tokens';

const SIDES_FROM_HEIGHT = 80;
const SIDE_CORNERS = ['end-2 top-2', 'bottom-2 start-2'];

interface RecipeArtProps {
  recipe: Pick<Recipe, 'title' | 'photoUrls' | 'pictures' | 'authorId'>;
  height: number;
  className?: string;
}

/** A recipe's first photo, small; or without one, its dish drawn between two ingredients. */
export function RecipeArt({ recipe, height, className = '' }: RecipeArtProps): ReactElement {
  const [photoUrl] = recipe.photoUrls;
  const [dish = pictureFor({ label: recipe.title }), ...sides] = recipe.pictures ?? [];
  return (
    <View
      className={`items-center justify-center overflow-hidden ${className}`}
      style={{ height, backgroundColor: colorFor(recipe.title, pastelColors) }}>
      {photoUrl ? (
        <Photo
          url={thumbnailOf(photoUrl)}
          keepsOffline={!recipe.authorId}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <FoodPicture picture={dish} size={height * 0.68} />
          {height >= SIDES_FROM_HEIGHT &&
            sides.map((picture, index) => (
              <View key={index} className={`absolute ${SIDE_CORNERS[index]}`}>
                <FoodPicture picture={picture} size={height * 0.23} />
              </View>
            ))}
        </>
      )}
    </View>
  );
}
