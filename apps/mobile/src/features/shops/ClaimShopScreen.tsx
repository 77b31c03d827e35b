import type { Schemas } from '@jianlin/api-schema';
import shopArt from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { DetailQueryState, PostEditorScreen, SignInGate, StateView, usePostEditor } from '@/components';
import { Card, Screen, Text } from '@/design-system';

import { evidenceSchema, toEvidenceValues } from './forms/evidence-schema';
import { EvidenceFields } from './forms/EvidenceFields';
import { returnToMyShops } from './navigation';
import { useClaimQuery, useClaimSubmission } from './queries';
import { ShopSummary } from './ShopSummary';

const TITLE = '认领店铺';

export function ClaimShopScreen(): ReactElement {
  return (
    <SignInGate screenTitle={TITLE} message="登录后可以认领店铺">
      <ClaimLoader />
    </SignInGate>
  );
}

function ClaimLoader(): ReactElement {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return (
    <DetailQueryState query={useClaimQuery(merchantId)}>
      {(claim) =>
        claim.shop.ownership === 'unclaimed' ? (
          <ClaimForm claim={claim} />
        ) : (
          <AlreadyClaimedView shop={claim.shop} />
        )
      }
    </DetailQueryState>
  );
}

function ClaimForm({
  claim: { shop, state, evidence, images },
}: {
  claim: Schemas['ShopClaim'];
}): ReactElement {
  const submitClaim = useClaimSubmission();
  const editor = usePostEditor({
    draftKey: `shop-claim:${shop.id}`,
    post: state,
    schema: evidenceSchema,
    defaultValues: toEvidenceValues(evidence, images),
    submit: (_, evidence) => submitClaim(shop.id, evidence),
    onSubmitted: returnToMyShops,
  });

  return (
    <PostEditorScreen editor={editor} title={TITLE}>
      <Card>
        <ShopSummary shop={shop} />
      </Card>
      <FormProvider {...editor.form}>
        <EvidenceFields />
      </FormProvider>
      <Text variant="caption" color="foreground-muted" className="px-1">
        店主不能评价自己的店。认领通过后，你给这家店写过的评价会被删除。
      </Text>
    </PostEditorScreen>
  );
}

function AlreadyClaimedView({ shop }: { shop: Schemas['Shop'] }): ReactElement {
  return (
    <Screen title={TITLE}>
      {shop.ownership === 'viewer' ? (
        <StateView
          art={shopArt}
          title="你已经是这家店的店主"
          action={{ label: '去我的店铺', onPress: returnToMyShops }}
        />
      ) : (
        <StateView
          art={shopArt}
          title="这家店已被认领"
          message="如果你才是店主，请联系客服核实"
          action={{ label: '联系客服', onPress: () => router.navigate('/support') }}
        />
      )}
    </Screen>
  );
}
