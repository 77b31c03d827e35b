package main

import (
	"github.com/spf13/cobra"

	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/platform/database"
	"jianlin/server/internal/platform/identity"
)

func newGrantRoleCommand() *cobra.Command {
	return &cobra.Command{
		Use:     "grant-role EMAIL_OR_PHONE ROLE",
		Short:   "Make an existing account a moderator or a member",
		Example: "  jianlin grant-role editor@example.com moderator",
		Args:    cobra.ExactArgs(2),
		RunE: func(command *cobra.Command, arguments []string) error {
			db, err := openDatabase(command.Context())
			if err != nil {
				return err
			}
			defer database.Close(db)

			user, err := account.GrantRole(command.Context(), db, arguments[0], identity.Role(arguments[1]))
			if err != nil {
				return err
			}
			command.Printf("%s (%s) is now a %s.\n", user.Nickname, user.ID, user.Role)
			return nil
		},
	}
}
