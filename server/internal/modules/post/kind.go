package post

import "time"

// Kind is the type of content that a post holds.
type Kind string

// The kinds of content.
const (
	KindMerchantReview   Kind = "merchant_review"
	KindAttractionReview Kind = "attraction_review"
	KindGuide            Kind = "guide"
	KindComment          Kind = "comment"
	KindPersonalListing  Kind = "personal_listing"
	KindWantedListing    Kind = "wanted_listing"
	KindClassified       Kind = "classified"
	KindShopClaim        Kind = "shop_claim"
	KindShopOnboarding   Kind = "shop_onboarding"
	KindShopEdit         Kind = "shop_edit"
	KindNickname         Kind = "nickname"
)

// publicKinds are shown to everyone once approved. Any other kind is a change request: approval applies it to a
// merchant or a user, and the post itself stays private.
var publicKinds = []Kind{
	KindMerchantReview, KindAttractionReview, KindGuide, KindComment, KindPersonalListing, KindWantedListing, KindClassified,
}

// A kind that is not listed takes no images.
var maxImageCounts = map[Kind]int{
	KindMerchantReview:   9,
	KindAttractionReview: 9,
	KindGuide:            9,
	KindPersonalListing:  9,
	KindWantedListing:    9,
	KindClassified:       6,
	KindShopClaim:        9,
	KindShopOnboarding:   200,
	KindShopEdit:         200,
}

// lifetimes run from approval. A kind that is not listed never expires.
var lifetimes = map[Kind]time.Duration{
	KindClassified: 30 * 24 * time.Hour,
}

// canChangeTo reports whether an edit may change the kind. The two listing kinds share a form and a detail table.
func (k Kind) canChangeTo(next Kind) bool {
	return k == next || (k.isListing() && next.isListing())
}

func (k Kind) isListing() bool {
	return k == KindPersonalListing || k == KindWantedListing
}
