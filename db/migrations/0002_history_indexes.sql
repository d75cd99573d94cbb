CREATE INDEX "invites_from_user_id_index" ON "invites" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "invites_to_user_id_index" ON "invites" USING btree ("to_user_id");--> statement-breakpoint
CREATE INDEX "recommendations_ref_id_index" ON "recommendations" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "notifications_link_index" ON "notifications" USING btree ("link");