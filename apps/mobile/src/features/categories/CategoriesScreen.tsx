import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { QueryState, ScrollContent } from '@/components';
import { Screen, Skeleton, Text, Touchable } from '@/design-system';
import { ClassifiedTiles } from '@/features/classifieds';
import { CitySelect } from '@/features/location';
import { type Category, useCatalog, useCatalogQuery } from '@/services/catalog';

import { CategoryPanel } from './CategoryPanel';

export function CategoriesScreen(): ReactElement {
  const query = useCatalogQuery();
  const { topCategories, findCategory } = useCatalog();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedCategory = findCategory(selectedId) ?? topCategories[0];

  return (
    <Screen>
      <View className="min-h-14 flex-row items-center justify-between px-4">
        <Text role="heading" variant="title" style={{ fontSize: 24, lineHeight: 32 }}>
          行业
        </Text>
        <CitySelect />
      </View>
      <View className="flex-1 flex-row">
        {selectedCategory && (
          <CategoryRail
            categories={topCategories}
            selectedId={selectedCategory.id}
            onSelect={setSelectedId}
          />
        )}
        <View className="flex-1">
          <ScrollContent onRefresh={query.refetch} className={selectedCategory && 'pl-1'}>
            <QueryState query={query} skeleton={<CategoriesSkeleton />}>
              {() => selectedCategory && <CategoryPanel category={selectedCategory} />}
            </QueryState>
            {selectedCategory && <ClassifiedTiles />}
          </ScrollContent>
        </View>
      </View>
    </Screen>
  );
}

interface CategoryRailProps {
  categories: Category[];
  selectedId: string;
  onSelect: (id: string) => void;
}

function CategoryRail({ categories, selectedId, onSelect }: CategoryRailProps): ReactElement {
  return (
    <View>
      <ScrollView showsVerticalScrollIndicator={false}>
        <View role="tablist">
          {categories.map(({ id, name }) => {
            const isSelected = id === selectedId;
            return (
              <Touchable
                key={id}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onSelect(id)}
                className="min-h-[52px] justify-center px-4"
              >
                {isSelected && (
                  <View className="absolute left-0 h-[18px] w-[3px] rounded-r-full bg-primary" />
                )}
                <Text
                  font={isSelected ? 'bold' : 'regular'}
                  color={isSelected ? 'primary' : 'foreground-secondary'}
                  style={{ fontSize: 14 }}
                >
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

function CategoriesSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-5">
      <View className="gap-9 pt-4">
        {Array.from({ length: 8 }, (_, index) => (
          <Skeleton key={index} className="h-4 w-14" />
        ))}
      </View>
      <View className="flex-1 gap-3">
        <Skeleton className="h-24 rounded-card" />
        <Skeleton className="h-80 rounded-card" />
      </View>
    </View>
  );
}
