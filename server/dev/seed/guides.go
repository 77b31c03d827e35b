package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jianlin/server/api"
	"jianlin/server/internal/modules/guide"
	"jianlin/server/internal/modules/post"
	"jianlin/server/internal/platform/identity"
)

type demoGuides struct {
	MemberGuides []struct {
		demoPost
		api.GuideInput
		demoReactions
	}
	// EditorialReactions are keyed by the slug of a launch guide.
	EditorialReactions map[string]demoReactions
}

type demoReactions struct {
	// UsefulCount is at most the number of authors in accounts.json, who cast the votes.
	UsefulCount int
	Comments    []struct {
		demoPost
		Text string
	}
}

func seedGuides(ctx context.Context, environment environment) error {
	data, err := readData[demoGuides](environment, "guides.json")
	if err != nil {
		return err
	}
	reactionsByGuide := map[uuid.UUID]demoReactions{}
	for slug, reactions := range data.EditorialReactions {
		reactionsByGuide[guide.DeriveLaunchID(slug)] = reactions
	}
	for _, row := range data.MemberGuides {
		id := uuid.New()
		reactionsByGuide[id] = row.demoReactions
		err := seedPost(ctx, environment, row.demoPost, func(ctx context.Context, imageIDs []uuid.UUID) (post.Post, error) {
			row.ImageIds = &imageIDs
			return environment.services.Guide.Submit(ctx, id, row.GuideInput)
		})
		if err != nil {
			return err
		}
	}

	for id, reactions := range reactionsByGuide {
		if err := seedReactions(ctx, environment, id, reactions); err != nil {
			return err
		}
	}
	return nil
}

func seedReactions(ctx context.Context, environment environment, guideID uuid.UUID, reactions demoReactions) error {
	for _, row := range reactions.Comments {
		err := seedPost(ctx, environment, row.demoPost, func(ctx context.Context, _ []uuid.UUID) (post.Post, error) {
			return environment.services.Comment.Submit(ctx, uuid.New(), api.CommentInput{GuideID: guideID, Text: row.Text})
		})
		if err != nil {
			return err
		}
	}
	return seedUsefulVotes(ctx, environment, guideID, reactions.UsefulCount)
}

func seedUsefulVotes(ctx context.Context, environment environment, guideID uuid.UUID, usefulCount int) error {
	accounts, err := readData[demoAccounts](environment, "accounts.json")
	if err != nil {
		return err
	}
	if usefulCount > len(accounts.Authors) {
		return fmt.Errorf("usefulCount must be at most %d, received %d", len(accounts.Authors), usefulCount)
	}
	for _, nickname := range accounts.Authors[:usefulCount] {
		voter, err := findAccount(environment, nickname)
		if err != nil {
			return err
		}
		if err := environment.services.Guide.SetUsefulVote(identity.WithUser(ctx, voter), guideID, true); err != nil {
			return err
		}
	}
	return nil
}
